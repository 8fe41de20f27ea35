import { en } from './en';
import { i18n } from './i18n';
import { CodedError } from '../utils/CodedError';

function isKnownCode(code: string): code is keyof typeof en.errors {
  return code in en.errors;
}

export function getErrorCodeText(code: string): string {
  return i18n.t(isKnownCode(code) ? code : 'unknown', { ns: 'errors' });
}

export function getErrorText(error: unknown): string {
  return getErrorCodeText(error instanceof CodedError ? error.code : 'unknown');
}
