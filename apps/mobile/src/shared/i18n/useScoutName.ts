import { useTranslation } from 'react-i18next';

/** A scout that the game adds later is shown by its code. */
export function useScoutName(): (code: string) => string {
  const { t } = useTranslation();
  return (code) => t(`common.scouts.${code}`, { defaultValue: code });
}
