import { RefreshControl } from 'react-native';
import { useTask } from '@/components/hooks/useTask';
import { useWorkspace } from '@/components/hooks/useWorkspace';
import { palette } from '@/styles/tokens';

/** Pull to refresh, for a scroll view. */
export function useRefreshControl() {
  const { cache } = useWorkspace();
  const task = useTask();
  return (
    <RefreshControl
      refreshing={task.busy}
      onRefresh={() => task.run(cache.reloadAll)}
      tintColor={palette.emerald}
      colors={[palette.emerald]}
    />
  );
}
