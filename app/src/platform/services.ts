import type { MaterialDesignIconsIconName } from '@react-native-vector-icons/material-design-icons/static';
import type { ComponentType } from 'react';
import type { TextProps, ViewProps } from 'react-native';
import type { FilePicker } from './filePicker';
import type { FileService } from './files';
import type { NotificationService } from './notifications';
import type { CredentialStore, KeyValueStorage } from './storage';
import type { SubscriptionService } from './subscriptions';

export type IconName = MaterialDesignIconsIconName;

export interface DateTimeInputProps {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` for a date, `HH:mm` for a time. */
  value: string | null;
  onChange(value: string | null): void;
  maxDate?: string;
  isClearable?: boolean;
  isInvalid?: boolean;
}

export interface DragAreaProps extends Pick<ViewProps, 'style' | 'children'> {
  /** Called when the finger lifts. `translationX` is positive to the right. */
  onHorizontalDrag(translationX: number): void;
}

/** A view that slides to `offset` when it mounts and whenever `offset` changes. */
export interface SlidingViewProps extends ViewProps {
  axis: 'X' | 'Y';
  offset: number;
  initialOffset?: number;
  durationMs: number;
}

export interface TextSharingService {
  copyText(text: string): Promise<void>;
  /** Absent where the platform has no share sheet. */
  shareText?(text: string): Promise<void>;
}

/** Everything that differs by device. An entry point passes it to `App`. */
export interface Services {
  serverUrl: string;
  credentialStore: CredentialStore;
  /** Holds the read cache, and lasts as long as the credentials. */
  cacheStorage: KeyValueStorage;
  /** Survives sign-out. */
  deviceStorage: KeyValueStorage;
  files: FileService;
  filePicker: FilePicker;
  notifications: NotificationService;
  textSharing: TextSharingService;
  /** Absent in a build without billing. */
  subscriptions?: SubscriptionService;
  DateTimeInput: ComponentType<DateTimeInputProps>;
  DragArea: ComponentType<DragAreaProps>;
  SlidingView: ComponentType<SlidingViewProps>;
  IconFont: ComponentType<TextProps & { name: IconName; size: number; color: string }>;
}
