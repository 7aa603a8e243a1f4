export interface NetworkMonitor {
  /** Calls `listener` with the current state and at each change. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export interface Haptics {
  playConfirmation(): void;
}

export interface SplashScreen {
  hide(): Promise<void>;
}

/** Opens the system's share dialog. A dismissed dialog resolves like a completed one. */
export interface ShareDialog {
  shareText(message: string): Promise<void>;
  sharePngImage(uri: string): Promise<void>;
}
