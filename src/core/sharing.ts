import type { View } from 'react-native';

export interface ImageShare {
  /** The result of `captureView`. */
  uri: string;
  /** Sent beside the image where the target accepts text. */
  text: string;
  /** `whatsapp` falls back to the system sheet when WhatsApp is not installed. */
  target: 'whatsapp' | 'system';
}

export interface FileShare {
  fileName: string;
  mimeType: string;
  text: string;
}

/** The platforms do not report whether the user sent or cancelled: resolving means "opened". */
export interface Sharing {
  /** Whether the platform can preselect WhatsApp. */
  canTargetWhatsApp: boolean;
  /** Renders `view`, laid out at `size` points, to a PNG about 1080 pixels wide; returns its URI. */
  captureView(view: View, size: { width: number; height: number }): Promise<string>;
  shareImage(share: ImageShare): Promise<void>;
  shareFile(share: FileShare): Promise<void>;
}
