import { CodedError } from '../../utils/CodedError';

export function hasErrorCode(error: unknown, ...codes: string[]): boolean {
  return error instanceof CodedError && codes.includes(error.code);
}
