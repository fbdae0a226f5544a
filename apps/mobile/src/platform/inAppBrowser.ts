export interface BrowserColors {
  toolbarColor: string;
  controlsColor: string;
}

export interface InAppBrowser {
  /** Rejects if the device has no browser. */
  openPage: (url: string, colors: BrowserColors) => Promise<unknown>;
}
