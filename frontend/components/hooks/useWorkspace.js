import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import { resources } from '@/stores/resources';

export const WorkspaceContext = createContext(null);

export const useWorkspace = () => useContext(WorkspaceContext);

export const useMe = () => useStore(useWorkspace().cache.store, ({ entries }) => entries[resources.me.key]?.data);
