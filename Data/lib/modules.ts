export const HOME_MODULES = [
  'hvac',
  'plumbing',
  'electrical',
  'solar',
  'appliances',
  'roofing',
  'pool_spa',
  'exterior',
  'other',
] as const;

export type HomeModule = (typeof HOME_MODULES)[number];

export const MODULE_NAMES: Record<HomeModule, string> = {
  hvac: 'HVAC',
  plumbing: 'Plumbing',
  electrical: 'Electrical',
  solar: 'Solar',
  appliances: 'Appliances',
  roofing: 'Roofing',
  pool_spa: 'Pool & Spa',
  exterior: 'Exterior',
  other: 'Other',
};
