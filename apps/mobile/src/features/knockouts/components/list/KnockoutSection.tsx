import { MAX_KNOCKOUT_COUNT, type KnockoutLeague } from '@parciometro/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, SectionHeading } from '@/shared/components';
import { selectKnockouts, useAppSelector } from '@/state';
import { KnockoutCard } from './KnockoutCard';

const STATUS_ORDER: KnockoutLeague['status'][] = ['running', 'pending', 'finished'];

export function KnockoutSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const knockouts = useAppSelector(selectKnockouts);
  const sortedKnockouts = STATUS_ORDER.flatMap((status) =>
    knockouts.filter((knockout) => knockout.status === status),
  );
  const isAtLimit = knockouts.length >= MAX_KNOCKOUT_COUNT;
  return (
    <>
      <SectionHeading title={t('knockouts.title')} />
      {sortedKnockouts.map((knockout) => (
        <KnockoutCard key={knockout.id} knockout={knockout} />
      ))}
      {knockouts.length === 0 && (
        <Notice icon="git-network-outline" message={t('knockouts.introduction')} />
      )}
      {isAtLimit && (
        <Notice message={t('knockouts.limitReached', { maxCount: MAX_KNOCKOUT_COUNT })} />
      )}
      <Button
        icon="add"
        label={t('knockouts.create')}
        isDisabled={isAtLimit}
        onPress={() => navigation.navigate('KnockoutCreator', {})}
      />
    </>
  );
}
