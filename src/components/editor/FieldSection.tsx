import { StyleSheet } from 'react-native';
import type { FieldName } from '../../domain/addressForm';
import { spacing } from '../../styles/metrics';
import { Card } from '../shared/Card';
import { Section } from '../shared/Section';
import { AddressField } from './AddressField';

interface FieldSectionProps {
  title: string;
  names: FieldName[];
}

export function FieldSection({ title, names }: FieldSectionProps) {
  return (
    <Section title={title}>
      <Card style={styles.card}>
        {names.map(name => (
          <AddressField key={name} name={name} />
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg },
});
