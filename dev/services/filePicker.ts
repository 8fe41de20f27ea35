import { type FilePicker } from '../../src/services/filePicker';
import { CodedError } from '../../src/utils/CodedError';
import { requestPermission } from '../permissions';

function chooseFile(accept: string): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept, hidden: true });
  // A detached input can be garbage-collected while its dialog is open.
  document.body.append(input);
  return new Promise<File | undefined>((resolve) => {
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  }).finally(() => input.remove());
}

/** The browser's file dialog stands in for the camera and both pickers. It does not re-encode photos. */
export const filePicker: FilePicker = {
  async pickFile(source) {
    if (source === 'camera' && requestPermission('camera') === 'denied') {
      throw new CodedError('camera_permission_denied', 'The simulated camera permission is denied');
    }
    const file = await chooseFile(source === 'pdf' ? 'application/pdf' : 'image/jpeg,image/png');
    return file ? { uri: URL.createObjectURL(file), mimeType: file.type, byteCount: file.size } : null;
  },
};
