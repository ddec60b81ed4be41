import type { LocaleSettings } from '../domain/format';
import type { Tier } from '../domain/household';
import type { LocalDate, LocalTime } from '../domain/time';
import type { Backend } from './backend/backend';
import type { NotificationCenter, Push } from './reminders/ports';

export type Unsubscribe = () => void;

export interface Clock {
  getNowMs(): number;
}

/** Each call reads the system again, because the user can change these while the app runs. */
export interface DeviceSettings {
  getTimeZone(): string;
  getLocale(): LocaleSettings;
}

/** The subset of AsyncStorage that the app uses. Only a write of one key is atomic. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

/** A hint for retries and for the banner. It never blocks a request. */
export interface NetworkMonitor {
  isConnected(): Promise<boolean>;
  onChange(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface AppLifecycle {
  isForeground(): boolean;
  onForeground(listener: () => void): Unsubscribe;
}

export interface Offer {
  tier: Tier;
  /** The store's localized price, such as `$3.99`; null for Free. */
  priceText: string | null;
  period: 'month' | 'year' | null;
}

export type PurchaseResult =
  { status: 'purchased'; receipt: string } | { status: 'cancelled' | 'failed' | 'unavailable' };
export type RestoreResult =
  { status: 'restored'; receipt: string } | { status: 'nothingToRestore' | 'failed' | 'unavailable' };

/** A store connection. It only yields receipts: the server decides the tier. */
export interface Billing {
  /** Resolves to no offers when purchases are unavailable. */
  getOffers(): Promise<Offer[]>;
  purchase(tier: Tier): Promise<PurchaseResult>;
  restore(): Promise<RestoreResult>;
  /** Reports a receipt that arrives outside `purchase`, such as a renewal. */
  onEntitlementChange(listener: (receipt: string) => void): Unsubscribe;
}

/** `photoUri` is a JPEG data URI within `LIMITS.photoBytes`. */
export type PhotoResult = { status: 'picked'; photoUri: string } | { status: 'cancelled' | 'cameraDenied' };

export interface PhotoPicker {
  pickPhoto(source: 'camera' | 'library'): Promise<PhotoResult>;
  /** Returns the photo of a capture during which Android destroyed the activity. */
  getPendingPhoto(): Promise<PhotoResult>;
}

export interface DatePickerRequest {
  title: string;
  value: LocalDate;
  minDate?: LocalDate;
  maxDate?: LocalDate;
}

export interface TimePickerRequest {
  title: string;
  value: LocalTime;
}

/** Each method resolves to null when the picker is dismissed. */
export interface DateTimePicker {
  pickDate(request: DatePickerRequest): Promise<LocalDate | null>;
  pickTime(request: TimePickerRequest): Promise<LocalTime | null>;
}

export interface PdfRequest {
  html: string;
  /** Includes the `.pdf` extension, and has no path separator. */
  fileName: string;
  widthPoints: number;
  heightPoints: number;
  /** For iOS. Android takes the margins from the `@page` rule in `html`. */
  marginPoints: number;
}

export interface PdfExporter {
  /** Resolves when the share sheet closes, whether or not the file was sent. */
  sharePdf(request: PdfRequest): Promise<void>;
}

export interface SystemActions {
  shareText(message: string): Promise<void>;
  openSettings(): Promise<void>;
  playSuccessHaptic(): void;
}

/** Everything that differs between a phone, the dev preview and a test. Each entry point builds one. */
export interface AppDependencies {
  clock: Clock;
  /** Returns a random id that matches `idSchema`. */
  createId(): string;
  deviceSettings: DeviceSettings;
  storage: KeyValueStorage;
  network: NetworkMonitor;
  lifecycle: AppLifecycle;
  backend: Backend;
  notifications: NotificationCenter;
  push: Push;
  billing: Billing;
  photoPicker: PhotoPicker;
  dateTimePicker: DateTimePicker;
  pdfExporter: PdfExporter;
  system: SystemActions;
}
