import { type ComponentType, createContext, use } from 'react';

import { type CalendarReader } from './calendarReader';
import { type ContactReader } from './contactReader';
import { type DateTimePickerProps } from './dateTimePicker';
import { type FilePicker } from './filePicker';
import { type FileStore } from './fileStore';
import { type GoogleSignIn } from './googleSignIn';
import { type MapViewProps } from './mapView';
import { type PdfViewerProps } from './pdfViewer';
import { type PushNotifications } from './pushNotifications';
import { type SecureStore } from './secureStore';
import { type SystemService } from './system';
import { type TextRecognizer } from './textRecognizer';

/** Everything that needs native code. The entry point passes an implementation to App. */
export interface DeviceServices {
  DateTimePicker: ComponentType<DateTimePickerProps>;
  MapView: ComponentType<MapViewProps>;
  PdfViewer: ComponentType<PdfViewerProps>;
  calendarReader: CalendarReader;
  contactReader: ContactReader;
  filePicker: FilePicker;
  fileStore: FileStore;
  googleSignIn: GoogleSignIn;
  pushNotifications: PushNotifications;
  secureStore: SecureStore;
  system: SystemService;
  textRecognizer: TextRecognizer;
}

export const ServicesContext = createContext<DeviceServices | null>(null);

export function useServices(): DeviceServices {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
