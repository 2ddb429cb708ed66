import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Action } from '../../hooks/useAction';
import { Button } from './Button';
import { Inline, Stack } from './Stack';
import { Text } from './Text';

interface SectionProps {
  title: string;
  link?: { label: string; onPress: Action };
  children: ReactNode;
}

export function Section({ title, link, children }: SectionProps) {
  return (
    <Stack gap="sm">
      <Inline style={styles.header}>
        <Text variant="section" role="heading" style={styles.title}>
          {title}
        </Text>
        {link && <Button variant="link" {...link} style={styles.link} />}
      </Inline>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 32 },
  title: { flex: 1 },
  link: { marginVertical: -6, justifyContent: 'flex-end' },
});
