import { useState, type ReactElement } from 'react';

import { useAmountForm } from '@/components/editor/useAmountForm';
import { HealthStep } from '@/components/onboarding/HealthStep';
import { HeightStep } from '@/components/onboarding/HeightStep';
import { WelcomeStep } from '@/components/onboarding/WelcomeStep';
import { useLocale } from '@/context/locale';
import type { Instant } from '@/domain/model';
import { SYSTEM_UNITS } from '@/domain/unitChoice';
import { useHealthLink } from '@/hooks/data/health';
import { useCreateProfile } from '@/hooks/data/profile';
import { useAction } from '@/hooks/useAction';
import { useMeasure } from '@/hooks/useQuantity';

export function OnboardingScreen(): ReactElement {
  const { t } = useLocale();
  const link = useHealthLink();
  const [system, setSystem] = useState(useLocale().regionalUnits);
  const form = useAmountForm(
    useMeasure('heightCm', { unit: SYSTEM_UNITS[system].height }),
    null,
    t('measures.height.missing'),
  );
  const create = useAction(useCreateProfile());
  const [acceptedAt, setAcceptedAt] = useState<Instant | null>(null);
  const [givenCm, setGivenCm] = useState<number | null>(null);

  if (acceptedAt === null) return <WelcomeStep onAccept={() => setAcceptedAt(new Date().toISOString())} />;

  const steps = { total: link ? 3 : 2, saveError: create.error };
  const finish = (heightCm: number, healthConnected: boolean): void =>
    create.run({ heightCm, healthConnected, unitSystem: system, disclaimerAcceptedAt: acceptedAt });

  if (link && givenCm !== null) {
    return (
      <HealthStep
        place={{ ...steps, number: 3, onBack: () => setGivenCm(null) }}
        link={link}
        onDone={(connected) => finish(givenCm, connected)}
      />
    );
  }

  const next = (): void => {
    const heightCm = form.submit();
    if (link) setGivenCm(heightCm);
    else if (heightCm !== null) finish(heightCm, false);
  };
  return (
    <HeightStep
      place={{ ...steps, number: 2, onBack: () => setAcceptedAt(null) }}
      form={form}
      system={system}
      onSystem={(chosen) => {
        form.onChange(form.value ?? []);
        setSystem(chosen);
      }}
      onNext={next}
    />
  );
}
