export type Unsubscribe = () => void;

/** `undetermined` means that a request would show the system prompt. */
export type PermissionState = 'granted' | 'undetermined' | 'denied';

export interface PermissionService {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface ConnectivityService {
  /** Reports the current state, then each change. */
  onChange(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface LifecycleService {
  /** Fires when the app returns from the background. */
  onForeground(listener: () => void): Unsubscribe;
}

export interface LinkService {
  /** Rejects if no installed app handles `url`. */
  openUrl(url: string): Promise<void>;
  openSettings(): Promise<void>;
  /** Fires for each deep link that reaches the running app. */
  onUrl(listener: (url: string) => void): Unsubscribe;
}

export interface SharingService {
  shareText(message: string): Promise<void>;
  copyText(text: string): Promise<void>;
}

/** Each method returns the function that undoes it. */
export interface DisplayService {
  brighten(): () => void;
  keepAwake(): () => void;
}
