import { type QueryClient } from '@tanstack/react-query';

const RESOURCES = [
  'trips',
  'friends',
  'circles',
  'invites',
  'documents',
  'notifications',
  'profile',
  'weather',
] as const;
const COALESCING_DELAY_MS = 200;

export type Resource = (typeof RESOURCES)[number];

/** Refetches the queries of a resource, with one refetch for a burst of requests. */
export class RefetchScheduler {
  private readonly staleResources = new Set<Resource>();
  /** Holds a resource from the start of its delay to the end of its refetch. */
  private readonly timers = new Map<Resource, ReturnType<typeof setTimeout>>();
  private isStopped = false;

  constructor(private readonly queryClient: QueryClient) {}

  scheduleRefetch(resource: Resource): void {
    // The server omits the notifications of a hidden trip, but reports only that "trips" changed.
    if (resource === 'trips') this.scheduleRefetch('notifications');
    this.staleResources.add(resource);
    this.startTimer(resource);
  }

  scheduleFullRefetch(): void {
    RESOURCES.forEach((resource) => this.scheduleRefetch(resource));
  }

  stopRefetching(): void {
    this.isStopped = true;
    this.timers.forEach((timer) => clearTimeout(timer));
  }

  private startTimer(resource: Resource): void {
    if (this.isStopped || this.timers.has(resource)) return;
    const timer = setTimeout(() => void this.refetchResource(resource), COALESCING_DELAY_MS);
    this.timers.set(resource, timer);
  }

  private async refetchResource(resource: Resource): Promise<void> {
    const queryKey = [resource];
    // A response in flight may predate the change. Cancelling it could starve a slow connection.
    await this.queryClient.refetchQueries({ queryKey, fetchStatus: 'fetching' }, { cancelRefetch: false });
    this.staleResources.delete(resource);
    // A closed screen would otherwise reopen with a trip that is no longer shared.
    if (resource === 'trips') this.queryClient.removeQueries({ queryKey, type: 'inactive' });
    await this.queryClient.invalidateQueries({ queryKey });
    this.timers.delete(resource);
    if (this.staleResources.has(resource)) this.startTimer(resource);
  }
}
