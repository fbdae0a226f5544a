import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { useThemeColors } from '@/shared/styles';
import { CONNECTOR_WIDTH_DP } from '../../services/bracketLayout';

const LINE_WIDTH_DP = 1.5;
const SEGMENT_WIDTH_DP = CONNECTOR_WIDTH_DP / 2;

const SEGMENT_STYLE: ViewStyle = { position: 'absolute', width: SEGMENT_WIDTH_DP, height: '50%' };
const OUTGOING_STYLE: ViewStyle = { right: -SEGMENT_WIDTH_DP, borderRightWidth: LINE_WIDTH_DP };

// The outgoing segments of two adjacent slots meet on their shared edge, which is level with the
// incoming segment of the next match.
const DIRECTION_STYLES = {
  incoming: { left: -SEGMENT_WIDTH_DP, top: '50%', borderTopWidth: LINE_WIDTH_DP },
  down: { ...OUTGOING_STYLE, top: '50%', borderTopWidth: LINE_WIDTH_DP },
  up: { ...OUTGOING_STYLE, top: 0, borderBottomWidth: LINE_WIDTH_DP },
} satisfies Record<string, ViewStyle>;

interface ConnectorProps {
  direction: keyof typeof DIRECTION_STYLES;
  isOwnPath: boolean;
}

/** Half of the line between two stages, drawn beside the slot that contains it. */
export function Connector({ direction, isOwnPath }: ConnectorProps): ReactElement {
  const { progressFill, outline } = useThemeColors();
  const borderColor = isOwnPath ? progressFill : outline;
  return <View style={[SEGMENT_STYLE, DIRECTION_STYLES[direction], { borderColor }]} />;
}
