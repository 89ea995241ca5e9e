import type { ReactNode } from 'react';
import { Section } from '../../ui/Section';
import { SlantTabs } from '../../ui/SlantTabs';
import type { Settings } from './settingsStore';
import { useSetting, useUpdateSettings } from './useSettings';

interface Props<Name extends 'matchupOrder' | 'dayMode' | 'theme'> {
  name: Name;
  title: string;
  values: readonly Settings[Name][];
  labels: Record<Settings[Name], string>;
}

/** A section that chooses one setting from a row of tabs. */
export function SettingTabs<Name extends 'matchupOrder' | 'dayMode' | 'theme'>({
  name,
  title,
  values,
  labels,
}: Props<Name>): ReactNode {
  const selectedValue = useSetting(name);
  const updateSettings = useUpdateSettings();

  return (
    <Section title={title}>
      <SlantTabs
        role="radio"
        label={title}
        options={values.map((value) => ({ value, label: labels[value] }))}
        selectedValue={selectedValue}
        onSelect={(value) => updateSettings({ [name]: value })}
      />
    </Section>
  );
}
