import { getErrorText } from '../../lib/errorText';
import { Avatar, InlineMessage, LinkButton, ListRow, Spinner } from '../../ui';
import { PagedList } from '../PagedList';

/** Lists blocked or suspended users, each with a button that calls `mutation.mutate(user.id)`. */
export function RestrictedUserList({ query, mutation, actionLabel, getSubtitle, emptyState }) {
  const isUpdating = mutation.isPending || (mutation.isSuccess && query.isFetching);

  function renderUser(user) {
    const name = user.displayName ?? 'Unnamed student';
    const isMutationTarget = mutation.variables === user.id;
    return (
      <ListRow
        leading={<Avatar name={user.displayName} />}
        title={name}
        subtitle={getSubtitle(user)}
        trailing={
          isMutationTarget && isUpdating ? (
            <Spinner label="Saving" />
          ) : (
            <LinkButton
              label={actionLabel}
              aria-label={`${actionLabel} ${name}`}
              isDisabled={mutation.isPending}
              onPress={() => mutation.mutate(user.id)}
            />
          )
        }
      >
        {isMutationTarget && mutation.isError && (
          <InlineMessage text={getErrorText(mutation.error)} />
        )}
      </ListRow>
    );
  }

  return <PagedList query={query} renderItem={renderUser} emptyState={emptyState} />;
}
