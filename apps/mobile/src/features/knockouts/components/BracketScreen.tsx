import type { KnockoutLeague } from '@parciometro/domain';
import type { ReactElement } from 'react';
import { Screen } from '@/shared/components';
import type { ScreenProps } from '@/shared/navigation/screenProps';
import { selectKnockout, useAppSelector, useMarket } from '@/state';
import { useKnockoutSummary } from '../hooks/useKnockoutSummary';
import { BracketActions } from './bracket/BracketActions';
import { BracketContent } from './bracket/BracketContent';
import { MissingKnockoutScreen } from './MissingKnockoutScreen';

function KnockoutBracket({ knockout }: { knockout: KnockoutLeague }): ReactElement {
  const { staleness, refresh } = useMarket();
  const summary = useKnockoutSummary(knockout);
  return (
    <Screen
      title={knockout.name}
      subtitle={summary}
      actions={<BracketActions knockout={knockout} />}
      staleness={staleness}
      isScrollable={false}
    >
      <BracketContent
        // Editing the size changes the stages, which invalidates the selected one.
        key={knockout.size}
        knockout={knockout}
        onRefresh={refresh}
      />
    </Screen>
  );
}

export function BracketScreen({ route }: ScreenProps<'Bracket'>): ReactElement {
  const knockout = useAppSelector((state) => selectKnockout(state, route.params.knockoutId));
  return knockout ? <KnockoutBracket knockout={knockout} /> : <MissingKnockoutScreen />;
}
