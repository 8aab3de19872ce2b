import { useState, type ReactElement } from 'react';

import { HealthStep } from '@/components/onboarding/HealthStep';
import { HeightStep } from '@/components/onboarding/HeightStep';
import { WelcomeStep } from '@/components/onboarding/WelcomeStep';
import { useLocale } from '@/context/locale';
import type { Instant } from '@/domain/model';
import { useAction } from '@/hooks/useAction';
import { useHealthStore } from '@/hooks/useHealthStore';
import { useHeightForm } from '@/hooks/useHeightForm';
import { useCreateProfile } from '@/hooks/useProfileWrite';

export function OnboardingScreen(): ReactElement {
  const present = useHealthStore();
  const form = useHeightForm(null, useLocale().unitSystem);
  const create = useAction(useCreateProfile());
  const [acceptedAt, setAcceptedAt] = useState<Instant | null>(null);
  const [givenCm, setGivenCm] = useState<number | null>(null);

  if (acceptedAt === null) return <WelcomeStep onAccept={() => setAcceptedAt(new Date().toISOString())} />;

  const steps = { total: present ? 3 : 2, saveError: create.error };
  const finish = (heightCm: number, healthConnected: boolean): void =>
    create.run({ heightCm, healthConnected, unitSystem: form.system, disclaimerAcceptedAt: acceptedAt });

  if (present && givenCm !== null) {
    return (
      <HealthStep
        place={{ ...steps, number: 3, onBack: () => setGivenCm(null) }}
        present={present}
        onDone={(connected) => finish(givenCm, connected)}
      />
    );
  }

  const next = (): void => {
    const heightCm = form.submit();
    if (present) setGivenCm(heightCm);
    else if (heightCm !== null) finish(heightCm, false);
  };
  return (
    <HeightStep
      place={{ ...steps, number: 2, onBack: () => setAcceptedAt(null) }}
      form={form}
      onNext={next}
    />
  );
}
