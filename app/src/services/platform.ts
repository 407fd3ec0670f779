import type {
  Clock,
  Language,
  PushData,
  PushMessage,
  TimeOfDay,
} from '@jipkkachi/core';
import type { ComponentType, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export type Unsubscribe = () => void;

/** Whoever picks a push vendor implements this. */
export interface PushGateway {
  requestPermission(): Promise<boolean>;
  /** Null while permission is refused. */
  getToken(): Promise<string | null>;
  onToken(listener: (token: string | null) => void): Unsubscribe;
  onOpen(listener: (data: PushData) => void): Unsubscribe;
}

export interface Notifications {
  isPermitted(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  openSystemSettings(): Promise<void>;
  show(message: PushMessage): Promise<void>;
  /** Also reports the tap that started the app. */
  onOpen(listener: (data: PushData) => void): Unsubscribe;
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

/** Everything that `<App>` depends on. An entry point hands it in. */
export interface Platform {
  clock: Clock;
  device: { os: 'ios' | 'android'; language: Language; appVersion: string };
  /** Without one, the app collects its pushes from the API. */
  pushGateway?: PushGateway;
  notifications: Notifications;
  share(text: string): Promise<void>;
  requestReview(): Promise<void>;
  /** Resolves once Skia may be imported. */
  loadSkia(): Promise<void>;
  Gradient: ComponentType<GradientProps>;
  TimePicker: ComponentType<TimePickerProps>;
}
