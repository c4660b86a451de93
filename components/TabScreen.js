import { OfflineBanner } from './OfflineBanner';
import { MemberShortcuts } from './people/MemberShortcuts';
import { SlabHeader } from './SlabHeader';
import { Stack } from './Stack';

/** A tab's page. It is clear, because one sky lies behind all the tabs. */
export function TabScreen({ title, actions, header, children }) {
  const allActions = (
    <>
      {actions}
      <MemberShortcuts />
    </>
  );
  return (
    <Stack grow gap="none">
      <SlabHeader title={title} back={false} actions={allActions}>
        {header}
      </SlabHeader>
      <OfflineBanner />
      {children}
    </Stack>
  );
}
