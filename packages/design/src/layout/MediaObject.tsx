import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { useIsLargeText } from '../theme/use-is-large-text';
import { Column, Row } from './Stack';

interface MediaObjectProps extends ComponentProps<typeof Row> {
  /** An avatar or an icon tile. */
  leading: ReactNode;
}

/** Text beside `leading`, or below it when large text needs the full width. */
export function MediaObject({
  leading,
  align,
  children,
  ...stackProps
}: MediaObjectProps): ReactElement {
  const isLargeText = useIsLargeText();
  if (isLargeText) {
    return (
      <Column {...stackProps} gap="sm">
        {leading}
        <Column>{children}</Column>
      </Column>
    );
  }
  return (
    <Row {...stackProps} align={align}>
      {leading}
      <Column isFlexible>{children}</Column>
    </Row>
  );
}
