export interface InProperty {
  propertyId: string;
}

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      BatchAdd: InProperty;
      ImportCsv: InProperty;
      BatchGrid: InProperty;
      TaxLedger: InProperty;
      Dossier: InProperty;
    }
  }
}
