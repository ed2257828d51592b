import {
  createMonitorLink,
  type LinkState,
  type MonitorLink
} from '@/features/heart-rate/monitor-link.service';
import { useServices } from '@/providers/services-context';
import type { Services } from '@/services/services';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

const PAUSE_MS = 1500;

/** Android stops timers in the background, so there a retry follows at once. */
function pauseInForeground(): Promise<void> {
  return new Promise(resolve => {
    const timer = setTimeout(end, PAUSE_MS);
    const watching = AppState.addEventListener('change', end);

    function end(): void {
      clearTimeout(timer);
      watching.remove();
      resolve();
    }

    if (AppState.currentState === 'background') {
      end();
    }
  });
}

const links = new WeakMap<Services['monitor'], MonitorLink>();

function linkOf({ monitor, clock }: Services): MonitorLink {
  const link =
    links.get(monitor) ?? createMonitorLink(monitor, clock, pauseInForeground);

  links.set(monitor, link);

  return link;
}

export function useMonitorLink(): MonitorLink {
  return linkOf(useServices());
}

export function useLinkState<Part>(select: (state: LinkState) => Part): Part {
  return useStore(useMonitorLink(), select);
}
