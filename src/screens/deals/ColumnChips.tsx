import { useEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';
import { Chip, ChipBar } from '../../components/ui';

/** Keeps part of the previous chip visible before the selected one. */
const LEADING_SPACE = 96;

interface ColumnChipsProps {
  labels: string[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

export function ColumnChips({ labels, selectedIndex, onSelect }: ColumnChipsProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const chipOffsetsRef = useRef<number[]>([]);

  useEffect(() => {
    scrollViewRef.current?.scrollTo({
      x: Math.max(0, (chipOffsetsRef.current[selectedIndex] ?? 0) - LEADING_SPACE),
    });
  }, [selectedIndex]);

  return (
    <ChipBar ref={scrollViewRef}>
      {labels.map((label, index) => (
        <Chip
          key={index}
          label={label}
          isSelected={index === selectedIndex}
          onPress={() => onSelect(index)}
          onLayout={event => {
            chipOffsetsRef.current[index] = event.nativeEvent.layout.x;
          }}
        />
      ))}
    </ChipBar>
  );
}
