import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatSavedAge } from '../../domain/onlineText';
import { useNow } from '../../hooks/useNow';
import type { LoadState } from '../../hooks/useOnlineResource';
import type { LoadFailure } from '../../store/loadResource';
import { Divider } from '../common/Divider';
import { Tag } from '../common/Tag';
import { FAILURE_NOTICES, SectionNotice, type Notice } from './SectionNotice';

interface SectionStateProps {
  subject: string;
  state: LoadState;
  skeleton: ReactNode;
  /** Shown when the provider says that there is none. */
  emptyNotice: Notice;
  /** Replaces the usual notice of a failure. */
  failureNotices?: Partial<Record<LoadFailure, Notice>>;
  /** `null` when there is nothing to show, current or saved. */
  content: ReactElement | null;
}

/** Chooses between an online section's skeleton, content, saved content and notices. */
export function SectionState({
  subject,
  state,
  skeleton,
  emptyNotice,
  failureNotices,
  content,
}: SectionStateProps) {
  const nowMs = useNow();
  const failureNotice = state.failure && (failureNotices?.[state.failure] ?? FAILURE_NOTICES[state.failure]);

  if (content === null) {
    return state.isPending ? (
      skeleton
    ) : (
      <SectionNotice notice={failureNotice ?? emptyNotice} subject={subject} state={state} />
    );
  }

  return (
    <>
      {state.savedAtMs !== null && (
        <View style={styles.age}>
          <Tag tone="warning" label={formatSavedAge(nowMs - state.savedAtMs)} />
        </View>
      )}
      {content}
      {failureNotice && (
        <>
          <Divider />
          <SectionNotice notice={failureNotice} subject={subject} state={state} />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({ age: { alignItems: 'flex-start' } });
