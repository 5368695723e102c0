import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

export const AppContext = createContext(null);

export const useServices = () => useContext(AppContext).services;

/** The vanilla stores, for code that reads or subscribes outside rendering. */
export const useStores = () => useContext(AppContext).stores;

export const useAccountStore = selector =>
  useStore(useStores().account, selector);
export const useOpenProjectStore = selector =>
  useStore(useStores().openProject, selector);
export const useProjectsStore = selector =>
  useStore(useStores().projects, selector);
export const useSettingsStore = selector =>
  useStore(useStores().settings, selector);
export const useToastStore = selector => useStore(useStores().toast, selector);
