import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AskAiPanel } from '../../components/ai/AskAiPanel';
import { useTerminalAppearance } from '../../hooks/useTerminalAppearance';
import type { TerminalModel } from '../../services/terminal/createTerminalModel';
import { readRecentOutput } from '../../services/terminal/emulator/bufferText';
import type { CommandTarget } from '../../types/commandTarget';
import { RunSnippetPanel } from '../snippets/RunSnippetPanel';
import { TerminalSearchBar } from './TerminalSearchBar';

/** About two screens, which usually hold the last command and its output. */
const RECENT_OUTPUT_LINE_COUNT = 100;

export type PanelName = 'search' | 'askAi' | 'snippets';

interface Props {
  name: PanelName;
  serverId: string;
  model: TerminalModel;
  target: CommandTarget;
  onClose(): void;
}

/** The panel between the terminal and the key bar. */
export function TerminalPanel({ name, serverId, model, target, onClose }: Props): ReactNode {
  const { theme } = useTerminalAppearance(serverId);
  if (name === 'search') {
    return <TerminalSearchBar search={model.search} onClose={onClose} />;
  }
  return (
    <View style={[styles.panel, { backgroundColor: theme.background }]}>
      {name === 'askAi' ? (
        <AskAiPanel
          serverId={serverId}
          target={target}
          getRecentOutput={() => readRecentOutput(model.emulator.buffer, RECENT_OUTPUT_LINE_COUNT)}
          onClose={onClose}
        />
      ) : (
        <RunSnippetPanel serverId={serverId} target={target} onClose={onClose} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flexShrink: 1 },
});
