declare global {
  namespace ReactNavigation {
    interface RootParamList {
      EditTask: { assetId: string; taskId?: string };
    }
  }
}

export {};
