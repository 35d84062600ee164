import { getErrorMessage } from '../../data/api/ApiError';
import { Notice } from './Notice';

/** Shows why an action failed, and nothing while `error` is null. */
export function ErrorNotice({ error, title }: { error: unknown; title?: string }) {
  return error ? (
    <Notice tone="danger" icon="circle-alert" title={title} message={getErrorMessage(error)} />
  ) : null;
}
