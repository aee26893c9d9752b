import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';

export function YearScreen(): ReactElement {
  return <Button label="Year" onPress={() => undefined} />;
}
