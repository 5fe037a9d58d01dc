import type { HomeModule } from '@home-equipment/data/modules';

import type { BrandFact } from '../shapes';

/** Brands of which only the name and the line are known. `words` are also ordinary words, places or surnames. */
const SMALLER: { modules: HomeModule[]; names: string; words?: string }[] = [
  {
    modules: ['appliances'],
    names: `Absocold, Arctic King, Arctic Wind, Ascoli, Avallon, Bangson, BlueStar, CHiQ, Comfee,
      Empava, Farberware, Fhiaba, Finlux, Forno, Frestec, Fulgor Milano, Godrej, Hestan, Hoshizaki, Huebsch,
      Kegco, Koolatron, KoolMore, Kucht, MicroFridge, Perlick, Premium Levella,
      Signature Kitchen Suite, Thor Kitchen, Twin Eagles, Upstreman, Vent-A-Hood, Verona Appliances, Vitara, Voltas,
      West Bend, Elica, Amica, Balay, Brastemp, Rangemaster, Litton`,
    words: `Commercial Cool, Impecca, Ivation, Manitowoc, Conserv, Conservator, Cosmo, Criterion, DCS, Element, Equator, Faber, Igloo, RCA, Seasons, Smad, SPT,
      Sunbeam, Thomson, Unique, XO`,
  },
  {
    modules: ['hvac'],
    names: `AC Pro, Airtemp, Blueridge, Dettson, Durastar, DuroGuard, EcoTemp, Energy Kinetics, FHP Manufacturing,
      GeoComfort, GeoSmart, GeoStar, GrandAire, Hydron Module, Lifebreath, Maratherm, McQuay, Mortex, Perfect Aire,
      RenewAire, Royalton, SmartComfort, Tetco, Thermal Zone, Tosot, Unico, AAON, Advanced Distributor Products,
      Allstyle, Magic Aire, MasterCool, Ultra-Aire, Valor Fireplaces, Brötje, Remeha, De Dietrich, Saunier Duval,
      Immergas, Intergas, Alpha Innotec, Chigo, Sinclair Global, Kiturami,
      Heatcraft, Liebert, Greenheck, Loren Cook, Desert Aire, Dri-Eaz, Nortec, DriSteem, Hydrotherm,
      Teledyne Laars, Williamson-Thermoflo, Inter-City Products, Snyder General, ActronAir, Temperzone, Breezair`,
    words:
      'Copeland, Tecumseh, Bohn, Larkin, Carnes, Sterling, ADP, Airco, Garrison, IBC, NTI, Nordic, Ideal',
  },
  {
    modules: ['plumbing'],
    names: `Bock Water Heaters, Paloma, RainSoft, Hellenbrand, WaterBoss, Pentek, Hydromatic, Red Lion,
      Basement Watchdog, Superior Pump, Flexcon, Pedrollo, Lowara, Ebara, Calpeda, Saniflo, Mor-Flo`,
    words: 'Myers, KSB, DAB, Vaughn',
  },
  {
    modules: ['pool_spa'],
    names: `Blue Torrent, CircuPool, Arctic Spas, Marquis Spas, Coast Spas, Dimension One Spas, Aqua-Flo, Pleatco,
      Unicel, Emaux, Doughboy`,
  },
  {
    modules: ['solar'],
    names: `Power-One, Solectria, KACO, Xantrex, PV Powered, Chint Power, Sofar Solar, FoxESS, Kostal, Sunsynk,
      FranklinWH, Mission Solar, SolarWorld, Kyocera, Yingli, Suntech, MidNite Solar, MPP Solar, Voltronic, LuxPower`,
  },
  {
    modules: ['electrical'],
    names: `ClipperCreek, JuiceBox, Emporia, Crouse-Hinds, Wadsworth, Milbank, Reliance Controls, EcoFlow`,
  },
];

const listed = (names = '') => names.split(/,\s+/).filter(Boolean);

export const SMALLER_BRANDS: BrandFact[] = SMALLER.flatMap(
  ({ modules, names, words }) => [
    ...listed(names).map(name => ({ name, modules })),
    ...listed(words).map(name => ({ name, modules, ordinaryWord: true })),
  ],
);
