import { SkeletonGroup, SkeletonRows } from '@/components/ui/Skeleton';

/** For a tab inside a list, which already has the gutter. */
export function ActivitySkeleton() {
  return (
    <SkeletonGroup hasGutter={false}>
      <SkeletonRows rowCount={3} />
    </SkeletonGroup>
  );
}
