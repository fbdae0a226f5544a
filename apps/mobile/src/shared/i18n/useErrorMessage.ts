import { useTranslation } from 'react-i18next';

import type { ApiError } from '../api/apiError';

/** The status of a refusal whose `message` is written for the user. */
const REFUSAL_STATUS = 422;

export function useErrorMessage(): (error: ApiError) => string {
  const { t } = useTranslation();
  return ({ code, message, status }) =>
    status === REFUSAL_STATUS && message !== '' ? message : t(`errors.${code}`);
}
