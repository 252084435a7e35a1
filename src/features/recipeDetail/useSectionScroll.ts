import { type RefObject, useRef, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import { spacing } from '@/theme/tokens';
import type { ScreenScrollView } from '@/ui/screen/Screen';

export const SECTION_NAMES = ['formula', 'stages', 'notes', 'bakes'] as const;
type SectionName = (typeof SECTION_NAMES)[number];

interface SectionScroll {
  scrollRef: RefObject<ScreenScrollView | null>;
  currentSection: SectionName;
  scrollToSection: (name: SectionName) => void;
  handleScroll: (offsetY: number) => void;
  handleSectionLayout: (name: SectionName, event: LayoutChangeEvent) => void;
}

/** Tracks which section of Recipe Detail is at the top, and scrolls to one. */
export function useSectionScroll(): SectionScroll {
  const scrollRef = useRef<ScreenScrollView>(null);
  const sectionOffsets = useRef(new Map<SectionName, number>());
  const [currentSection, setCurrentSection] = useState<SectionName>('formula');

  return {
    scrollRef,
    currentSection,
    scrollToSection: (name) => scrollRef.current?.scrollTo({ y: sectionOffsets.current.get(name) }),
    handleScroll: (offsetY) => {
      const topSection = SECTION_NAMES.findLast(
        (name) => (sectionOffsets.current.get(name) ?? Infinity) <= offsetY + spacing.xl,
      );
      setCurrentSection(topSection ?? 'formula');
    },
    handleSectionLayout: (name, event) => {
      sectionOffsets.current.set(name, event.nativeEvent.layout.y);
    },
  };
}
