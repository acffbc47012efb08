import type { Position } from '@fleet/domain/geo';
import type { Refusal } from '@fleet/domain/refusal';
import type { TravelMode } from '@fleet/domain/route';
import type { NewPasskey, PasskeyProof } from '@fleet/domain/sign-in';
import type { ComponentType, Ref } from 'react';
import type { Outputs } from './sync/api';

export type Unsubscribe = () => void;

/** The present session, and the tokens of those whose end the server has yet to hear of. */
type SessionKey = 'session' | 'sign-outs';

/** The keychain, where there is one. */
export interface SessionStorage {
  read(key: SessionKey): Promise<string | null>;
  write(key: SessionKey, text: string): Promise<void>;
  clear(key: SessionKey): Promise<void>;
  /** Another browser tab has written. */
  onOutsideChange(listener: () => void): Unsubscribe;
}

/** Holds only what the server can send again. */
export interface CacheStorage {
  entries(): Promise<[key: string, value: string][]>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
  clear(): Promise<void>;
}

/** Holds work that exists nowhere else. `set` has stored the value when it returns, or it throws. */
export interface QueueStorage {
  keys(): string[];
  get(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): void;
  /** Another browser tab has written. */
  onOutsideChange(listener: () => void): Unsubscribe;
  /** Runs the work while no other browser tab does. */
  exclusively<T>(work: () => Promise<T>): Promise<T>;
}

/** Choices that belong to the device, so they outlast a sign-out. */
export interface Preferences {
  get(key: 'language'): string | undefined;
  set(key: 'language', value: string): void;
  onChange: (listener: () => void) => Unsubscribe;
}

export interface Network {
  serverUrl: string;
  fetch: (url: string, init?: RequestInit) => Promise<Response>;
  WebSocket: typeof WebSocket;
  /** False when the device loses its link. True when it gains one or the app comes to the front. */
  onChange(listener: (mayBeOnline: boolean) => void): Unsubscribe;
}

export interface Fix extends Position {
  accuracyM: number | null;
}

export type LocationReading = Fix | 'denied' | 'unavailable';

/** How old a fix that the device remembers may be, and still be offered. */
export const lastFixMaxAgeMs = 10 * 60_000;

/** The device's position while the app is in front. */
export interface Locator {
  /** Asks for the permission if need be. It may never answer. */
  watch(hear: (reading: LocationReading) => void): Unsubscribe;
}

/** The device's position for as long as its person is on duty. */
export interface DutyTracker {
  worksInBackground: boolean;
  /** Call it once, as the app loads and before any screen. */
  deliverTo(receiver: (position: Position) => Promise<void>): void;
  /** Needs the locator's permission. Android shows the notification until `stop`. */
  start(notification: { title: string; body: string }): Promise<void>;
  stop(): Promise<void>;
}

export interface CameraPermission {
  isGranted(): Promise<boolean>;
  /** Shows the system's prompt, if the system still offers one. */
  request(): Promise<boolean>;
}

export interface ScannerProps {
  torch: boolean;
  /** The text of each QR code in view, again for every frame. */
  onCode: (text: string) => void;
  onError: () => void;
}

/** The device's own app for turn-by-turn directions. */
export interface MapsApp {
  /** Rejects if there is none. */
  navigateTo(destination: Position, mode: TravelMode): Promise<void>;
}

export interface Shutter {
  /** The address of a full-size image, which may not last. */
  takePhoto(): Promise<string>;
}

export interface PhotoCameraProps {
  ref: Ref<Shutter>;
  torch: boolean;
  onReady: () => void;
  onError: () => void;
}

/** Each person's photos, from the shutter until their report is accepted. */
export interface PhotoFiles {
  /** Turns the shot upright, compresses it to the limits, and stores it where it lasts. */
  keep(staffId: string, photoId: string, shotUri: string): Promise<void>;
  read(staffId: string, photoId: string): Promise<Uint8Array<ArrayBuffer> | undefined>;
  /** An address that an image view can show. */
  uri(staffId: string, photoId: string): Promise<string | undefined>;
  remove(staffId: string, photoId: string): Promise<void>;
  keptBefore(staffId: string, timeMs: number): Promise<string[]>;
}

/** The person's own files. */
export interface Files {
  /** Opens the system's picker. Nothing comes of it when the person cancels. */
  pick(): Promise<
    { name: string; size: number; read(): Promise<Uint8Array<ArrayBuffer>> } | undefined
  >;
  /** The share sheet on a phone, and a download in a browser. */
  share(file: { name: string; mimeType: string; bytes: Uint8Array<ArrayBuffer> }): Promise<void>;
  /** Deletes the app's own copy of what it has shared. */
  forgetShared(): void;
}

export type PasskeyOffer = Outputs['auth']['beginEnrolment'];

/** Each call opens the device's own prompt. */
export interface Passkeys {
  /** What a passkey made here is called in the person's list. It may be empty. */
  deviceName: string;
  create(offer: PasskeyOffer): Promise<NewPasskey['credential'] | Refusal>;
  get(request: Outputs['auth']['beginSignIn']): Promise<PasskeyProof['credential'] | Refusal>;
}

export interface ExtraSignInProps {
  /** The screen shows the refusal, or that sign-in is unavailable if it throws. */
  signInWith: (getToken: () => Promise<string | Refusal>) => void;
  busy: boolean;
}

/** All that the app needs of the device. An entry point hands them to `start`. */
export interface Ports {
  newId: () => string;
  network: Network;
  sessionStorage: SessionStorage;
  cacheStorage: CacheStorage;
  queueStorage: QueueStorage;
  preferences: Preferences;
  photoFiles: PhotoFiles;
  files: Files;
  /** A viewfinder that fills its parent. */
  PhotoCamera: ComponentType<PhotoCameraProps>;
  /** A viewfinder that fills its parent. */
  Scanner: ComponentType<ScannerProps>;
  cameraPermission: CameraPermission;
  hapticTick: () => void;
  locator: Locator;
  mapsApp: MapsApp;
  dutyTracker: DutyTracker;
  passkeys: Passkeys;
  /** A further way to sign in, drawn under the passkey form. */
  ExtraSignIn?: ComponentType<ExtraSignInProps>;
  /** Drawn over every screen. */
  Overlay?: ComponentType;
}
