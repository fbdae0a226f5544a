import type { ImportPlan } from '@parciometro/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BottomSheet,
  Button,
  Notice,
  RowGroup,
  SettingsRow,
  SwitchRow,
  Text,
  useToast,
} from '@/shared/components';
import { useFormatters } from '@/shared/i18n';
import { useAppDispatch } from '@/state';
import { applyImport } from '../services/backupContent';

const MAX_LISTED_NAME_COUNT = 3;

const ADDITIONS = [
  { field: 'newTeams', icon: 'shield-outline' },
  { field: 'changedGroups', icon: 'people-outline' },
  { field: 'newKnockouts', icon: 'git-network-outline' },
] as const;

function AdditionRow({
  addition: { field, icon },
  plan,
}: {
  addition: (typeof ADDITIONS)[number];
  plan: ImportPlan;
}): ReactElement {
  const { t } = useTranslation();
  const { formatNameList } = useFormatters();
  const count = plan[field].length;
  const listedNames = plan[field].slice(0, MAX_LISTED_NAME_COUNT).map(({ name }) => name);
  const otherCount = count - listedNames.length;
  const names =
    otherCount > 0 ? [...listedNames, t('backup.preview.others', { otherCount })] : listedNames;
  return (
    <SettingsRow
      icon={icon}
      title={t(`backup.preview.${field}`, { count })}
      caption={formatNameList(names)}
    />
  );
}

interface ImportPreviewSheetProps {
  plan: ImportPlan;
  exportedAt: string;
  onClose: () => void;
}

export function ImportPreviewSheet({
  plan,
  exportedAt,
  onClose,
}: ImportPreviewSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatInlineDayAndTime } = useFormatters();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [replacedIds, setReplacedIds] = useState<string[]>([]);
  const additions = ADDITIONS.filter(({ field }) => plan[field].length > 0);
  const isPlanEmpty = additions.length === 0 && plan.conflicts.length === 0;

  function setIsReplaced(knockoutId: string, isReplaced: boolean): void {
    setReplacedIds(
      isReplaced ? [...replacedIds, knockoutId] : replacedIds.filter((id) => id !== knockoutId),
    );
  }

  function confirmImport(): void {
    onClose();
    dispatch(applyImport(plan, replacedIds));
    showToast({ message: t('backup.import.done') });
  }

  return (
    <BottomSheet
      isVisible
      title={t('backup.preview.title')}
      subtitle={t('backup.preview.exportedAt', { time: formatInlineDayAndTime(exportedAt) })}
      onClose={onClose}
      footer={
        !isPlanEmpty && (
          <Button
            label={t('backup.preview.confirm')}
            isDisabled={additions.length === 0 && replacedIds.length === 0}
            onPress={confirmImport}
          />
        )
      }
    >
      {isPlanEmpty && <Notice message={t('backup.preview.nothingNew')} />}
      {additions.length > 0 && (
        <>
          <Text color="textSecondary">{t('backup.preview.merges')}</Text>
          <RowGroup>
            {additions.map((addition) => (
              <AdditionRow key={addition.field} addition={addition} plan={plan} />
            ))}
          </RowGroup>
        </>
      )}
      {plan.conflicts.length > 0 && (
        <RowGroup>
          {plan.conflicts.map(({ existing: { id, name } }) => (
            <SwitchRow
              key={id}
              icon="swap-horizontal"
              title={t('backup.preview.replace', { name })}
              caption={t('backup.preview.replaceCaption')}
              isOn={replacedIds.includes(id)}
              onChange={(isOn) => setIsReplaced(id, isOn)}
            />
          ))}
        </RowGroup>
      )}
    </BottomSheet>
  );
}
