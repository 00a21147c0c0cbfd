import { useLocalSearchParams } from 'expo-router';
import { useEffect, useRef, useState } from 'react';

import { PostMenu } from './PostMenu';
import { ReplyComposer } from './ReplyComposer';
import { ReplyRow } from './ReplyRow';
import { RequestCardsSkeleton } from './RequestCard';
import { ThreadHeader } from './ThreadHeader';
import { OnlineGate } from '../../components/Gates';
import { loadNextPage, PagedList } from '../../components/PagedList';
import { QueryBoundary } from '../../components/QueryStates';
import { formatRequestTitle } from '../../lib/requests';
import { useMarkThreadSeen, useReplies, useRequest } from '../../queries/requests';
import { goBack, Screen, Text, TopBar } from '../../ui';

const SKELETON = <RequestCardsSkeleton cardCount={2} />;

/** Loads pages until one holds the newest reply, `replyId`, then scrolls the returned list ref. */
function useScrollToReply(repliesQuery, replyId) {
  const listRef = useRef(null);
  const isReplyLoaded = repliesQuery.data?.items.some(({ id }) => id === replyId);

  useEffect(() => {
    if (replyId !== null && !isReplyLoaded) {
      loadNextPage(repliesQuery);
    }
  }, [repliesQuery, replyId, isReplyLoaded]);

  useEffect(() => {
    if (isReplyLoaded) {
      listRef.current?.scrollToEnd({ animated: true });
    }
  }, [replyId, isReplyLoaded]);

  return listRef;
}

export function ThreadScreen() {
  const { id } = useLocalSearchParams();
  const requestQuery = useRequest(id);
  const repliesQuery = useReplies(id);
  const [menuTarget, setMenuTarget] = useState(null);
  const [sentReplyId, setSentReplyId] = useState(null);
  const listRef = useScrollToReply(repliesQuery, sentReplyId);
  const request = requestQuery.data;
  useMarkThreadSeen(requestQuery);

  return (
    <Screen>
      <TopBar
        title={request ? formatRequestTitle(request) : 'Request'}
        subtitle={request?.course.title}
      />
      <OnlineGate message="Connect to read this request. Anything you typed is saved.">
        <QueryBoundary query={requestQuery} skeleton={SKELETON}>
          {() => (
            <>
              <PagedList
                ref={listRef}
                query={repliesQuery}
                skeleton={SKELETON}
                header={<ThreadHeader request={request} onOpenMenu={setMenuTarget} />}
                renderItem={(reply) => <ReplyRow reply={reply} onOpenMenu={setMenuTarget} />}
                emptyState={<Text color="muted">Nobody has replied yet.</Text>}
                onRefresh={() => Promise.all([requestQuery.refetch(), repliesQuery.refetch()])}
              />
              <ReplyComposer request={request} onSent={(reply) => setSentReplyId(reply.id)} />
            </>
          )}
        </QueryBoundary>
      </OnlineGate>
      <PostMenu
        target={menuTarget}
        onBlocked={(userId) => userId === request?.authorId && goBack()}
        onClose={() => setMenuTarget(null)}
      />
    </Screen>
  );
}
