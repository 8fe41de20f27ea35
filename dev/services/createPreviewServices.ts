import { calendarReader } from './calendarReader';
import { contactReader } from './contactReader';
import { DateTimePicker } from './DateTimePicker';
import { filePicker } from './filePicker';
import { fileStore } from './fileStore';
import { googleSignIn } from './googleSignIn';
import { MapView } from './MapView';
import { PdfViewer } from './PdfViewer';
import { pushNotifications } from './pushNotifications';
import { secureStore } from './secureStore';
import { system } from './system';
import { textRecognizer } from './textRecognizer';
import { type DeviceServices } from '../../src/services/DeviceServices';

export function createPreviewServices(): DeviceServices {
  return {
    calendarReader,
    contactReader,
    DateTimePicker,
    filePicker,
    fileStore,
    googleSignIn,
    MapView,
    PdfViewer,
    pushNotifications,
    secureStore,
    system,
    textRecognizer,
  };
}
