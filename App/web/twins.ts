// Never bundled. The type check fails here if a browser twin offers less than its native module.
type Twin<Native, Web extends Native> = Web;

export type Twins = [
  Twin<
    typeof import('@app/modules/PdfView'),
    typeof import('@app/modules/PdfView.web')
  >,
  Twin<
    typeof import('@app/modules/WebPage'),
    typeof import('@app/modules/WebPage.web')
  >,
  Twin<
    typeof import('@app/modules/appleSignIn'),
    typeof import('@app/modules/appleSignIn.web')
  >,
  Twin<
    typeof import('@app/modules/camera'),
    typeof import('@app/modules/camera.web')
  >,
  Twin<
    typeof import('@app/modules/clipboard'),
    typeof import('@app/modules/clipboard.web')
  >,
  Twin<
    typeof import('@app/modules/config'),
    typeof import('@app/modules/config.web')
  >,
  Twin<
    typeof import('@app/modules/connectivity'),
    typeof import('@app/modules/connectivity.web')
  >,
  Twin<
    typeof import('@app/modules/appFacts'),
    typeof import('@app/modules/appFacts.web')
  >,
  Twin<
    typeof import('@app/modules/logFile'),
    typeof import('@app/modules/logFile.web')
  >,
  Twin<
    typeof import('@app/modules/filePicker'),
    typeof import('@app/modules/filePicker.web')
  >,
  Twin<
    typeof import('@app/modules/fileStore'),
    typeof import('@app/modules/fileStore.web')
  >,
  Twin<
    typeof import('@app/modules/haptics'),
    typeof import('@app/modules/haptics.web')
  >,
  Twin<
    typeof import('@app/modules/AppleButton'),
    typeof import('@app/modules/AppleButton.web')
  >,
  Twin<
    typeof import('@app/modules/location'),
    typeof import('@app/modules/location.web')
  >,
  Twin<
    typeof import('@app/modules/notifications'),
    typeof import('@app/modules/notifications.web')
  >,
  Twin<
    typeof import('@app/modules/secureStore'),
    typeof import('@app/modules/secureStore.web')
  >,
  Twin<
    typeof import('@app/modules/incomingFiles'),
    typeof import('@app/modules/incomingFiles.web')
  >,
  Twin<
    typeof import('@app/modules/share'),
    typeof import('@app/modules/share.web')
  >,
  Twin<
    typeof import('@app/modules/storePurchases'),
    typeof import('@app/modules/storePurchases.web')
  >,
];
