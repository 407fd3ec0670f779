import type {
  Clock,
  Language,
  PushData,
  PushMessage,
  TimeOfDay,
} from '@jipkkachi/core';
import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import type { ComponentType, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Api } from './api';

export type Unsubscribe = () => void;

/** A vendor may pass on only `complexId` and `alertId`. */
export type TappedPush = Partial<PushData>;

/** Whoever picks a push vendor implements this. */
export interface PushGateway {
  requestPermission(): Promise<boolean>;
  /** Null while permission is refused. */
  getToken(): Promise<string | null>;
  onToken(listener: (token: string | null) => void): Unsubscribe;
  onOpen(listener: (push: TappedPush) => void): Unsubscribe;
}

export interface Notifications {
  isPermitted(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  openSystemSettings(): Promise<void>;
  show(message: PushMessage): Promise<void>;
  dismissAll(): Promise<void>;
  /** A notification arrived while the app was open. */
  onShow(listener: () => void): Unsubscribe;
  /** Also reports the tap that started the app. */
  onOpen(listener: (push: TappedPush) => void): Unsubscribe;
}

export interface GradientProps {
  colors: string[];
  start: { x: number; y: number };
  end: { x: number; y: number };
  locations?: number[];
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export interface TimePickerProps {
  title: string;
  value: TimeOfDay;
  onPick(time: TimeOfDay): void;
  onCancel(): void;
}

/** The part of the platform that works with no screen. */
export interface Services {
  api(deviceId: string): Api;
  openStorage(name: string): AsyncStorage;
  clock: Clock;
  device: { os: 'ios' | 'android'; language: Language; appVersion: string };
  /** Without one, the app collects its pushes from the API. */
  pushGateway?: PushGateway;
  notifications: Notifications;
  requestReview(): Promise<void>;
}

/** Everything that `<App>` depends on. An entry point hands it in. */
export interface Platform extends Services {
  share(text: string): Promise<void>;
  /** Resolves once Skia may be imported. */
  loadSkia(): Promise<void>;
  Gradient: ComponentType<GradientProps>;
  TimePicker: ComponentType<TimePickerProps>;
}
