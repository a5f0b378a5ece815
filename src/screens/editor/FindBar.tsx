import CaseSensitive from 'lucide-react-native/icons/case-sensitive';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Regex from 'lucide-react-native/icons/regex';
import Replace from 'lucide-react-native/icons/replace';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText, AppTextInput, Button, Fill, Icon, IconButton, Row } from '../../components/ui';
import type { AppTextInputProps } from '../../components/ui/AppTextInput';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLayout } from '../../hooks/useLayout';
import { createThemedStyles, radius, spacing, TOUCH_TARGET } from '../../theme';
import type { SearchOptions, SearchResult } from '../../types/editorProtocol';
import { revertSmartPunctuation } from '../../services/editor/text/smartPunctuation';
import type { EditorControls } from './useEditorControls';

function describeResult({
  matchNumber,
  matchCount,
  hasMoreMatches,
  isPatternInvalid,
}: SearchResult): string {
  if (matchCount === 0) {
    return isPatternInvalid ? 'Invalid pattern' : 'No matches';
  }
  const total = `${matchCount.toLocaleString('en')}${hasMoreMatches ? '+' : ''}`;
  return matchNumber > 0 ? `${matchNumber.toLocaleString('en')} of ${total}` : `${total} found`;
}

function MatchCount({ result }: { result: SearchResult }): ReactNode {
  const text = describeResult(result);
  useAnnouncement(text);
  return (
    <AppText
      variant="detail"
      color={result.matchCount === 0 ? 'statusError' : 'foregroundTertiary'}
    >
      {text}
    </AppText>
  );
}

interface FindFieldProps extends AppTextInputProps {
  icon: LucideIcon;
  value: string;
  onChangeText(text: string): void;
}

function FindField({ icon, children, onChangeText, ...inputProps }: FindFieldProps): ReactNode {
  const styles = useStyles();
  return (
    <Row style={styles.field}>
      <Icon icon={icon} size={18} color="foregroundTertiary" />
      <AppTextInput
        isCode
        keyboardType="default"
        submitBehavior="submit"
        aria-label={inputProps.placeholder}
        onChangeText={text => onChangeText(revertSmartPunctuation(inputProps.value, text))}
        style={styles.input}
        {...inputProps}
      />
      {children}
    </Row>
  );
}

interface Props {
  controls: EditorControls;
  search: SearchOptions;
  canReplace: boolean;
}

export function FindBar({ controls, search, canReplace }: Props): ReactNode {
  const styles = useStyles();
  const { isCompact } = useLayout();
  const { page, searchFieldRef, updateSearch, closeSearch } = controls;
  const lastResult = useStore(page.store, state => state.searchResult);
  const [isReplacing, setIsReplacing] = useState(false);
  const result = search.query === '' ? null : lastResult;
  const hasNoMatch = !result?.matchCount;

  const stepButtons = (
    <>
      <IconButton
        icon={ChevronUp}
        accessibilityLabel="Previous match"
        isDisabled={hasNoMatch}
        onPress={() => page.runCommand('findPrevious')}
      />
      <IconButton
        icon={ChevronDown}
        accessibilityLabel="Next match"
        isDisabled={hasNoMatch}
        onPress={() => page.runCommand('findNext')}
      />
    </>
  );
  const optionButtons = (
    <>
      <IconButton
        icon={CaseSensitive}
        accessibilityLabel="Match case"
        isSelected={search.matchesCase}
        onPress={() => updateSearch({ matchesCase: !search.matchesCase })}
      />
      <IconButton
        icon={Regex}
        accessibilityLabel="Regular expression"
        isSelected={search.isRegExp}
        onPress={() => updateSearch({ isRegExp: !search.isRegExp })}
      />
      {canReplace && (
        <IconButton
          icon={Replace}
          accessibilityLabel="Show replace"
          isSelected={isReplacing}
          onPress={() => setIsReplacing(!isReplacing)}
        />
      )}
    </>
  );

  return (
    <View style={styles.bar}>
      <Row gap={0}>
        <FindField
          ref={searchFieldRef}
          icon={Search}
          placeholder="Find"
          value={search.query}
          autoFocus
          selectTextOnFocus
          returnKeyType="search"
          onChangeText={query => updateSearch({ query })}
          onSubmitEditing={() => page.runCommand('findNext')}
        >
          {result && <MatchCount result={result} />}
        </FindField>
        {!isCompact && stepButtons}
        {!isCompact && optionButtons}
        <IconButton icon={X} accessibilityLabel="Close find" onPress={closeSearch} />
      </Row>
      {canReplace && isReplacing && (
        <Row gap={spacing.xs} style={styles.replaceRow}>
          <FindField
            icon={Replace}
            placeholder="Replace with"
            value={search.replacement}
            onChangeText={replacement => updateSearch({ replacement })}
            onSubmitEditing={() => page.runCommand('replaceNext')}
          />
          <Button
            label="Replace"
            isCompact
            isDisabled={hasNoMatch}
            onPress={() => page.runCommand('replaceNext')}
          />
          <Button
            label={isCompact ? 'All' : 'Replace all'}
            accessibilityLabel="Replace all"
            isCompact
            isDisabled={hasNoMatch}
            onPress={() => page.runCommand('replaceAll')}
          />
        </Row>
      )}
      {isCompact && (
        <Row gap={0}>
          {optionButtons}
          <Fill />
          {stepButtons}
        </Row>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    gap: spacing.xs,
    paddingVertical: 6,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.separator,
    backgroundColor: colors.navigationBackground,
  },
  replaceRow: { paddingRight: spacing.sm },
  field: {
    flex: 1,
    marginRight: spacing.xs,
    paddingHorizontal: 14,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.cardBackground,
  },
  input: { flex: 1, minWidth: 0, height: TOUCH_TARGET },
}));
