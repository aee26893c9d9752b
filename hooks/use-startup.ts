import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useFonts } from 'expo-font';

import { FONT_ASSETS } from '@/config/fonts';
import { openDatabase, type Database } from '@/lib/database/database';
import { NewerDatabaseError } from '@/lib/database/migrate';

import { useServices } from './use-services';
import { getSettingsQuery } from './use-settings';

export type StartupFailure = 'newerDatabase' | 'unreadableDatabase';

type StartupState =
  | { readonly status: 'loading' }
  | { readonly status: 'failed'; readonly failure: StartupFailure; readonly retry: () => void }
  | { readonly status: 'ready'; readonly database: Database };

export function useStartup(): StartupState {
  const { connectToDatabase } = useServices();
  const queryClient = useQueryClient();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const { data, error, refetch } = useQuery({
    queryKey: ['database'],
    queryFn: async () => {
      const database = await openDatabase(await connectToDatabase());
      await queryClient.fetchQuery(getSettingsQuery(database));
      return database;
    },
    // 'static' exempts the connection from invalidation, so it is opened once.
    staleTime: 'static',
    gcTime: Infinity,
    throwOnError: false,
  });

  // After a `fontError` the app runs in the system font.
  if (!areFontsLoaded && !fontError) return { status: 'loading' };
  if (data) return { status: 'ready', database: data };
  if (!error) return { status: 'loading' };
  const failure = error instanceof NewerDatabaseError ? 'newerDatabase' : 'unreadableDatabase';
  return { status: 'failed', failure, retry: () => void refetch() };
}
