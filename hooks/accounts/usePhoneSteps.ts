import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

/** Switches between the number and its code. Until `isVerified`, going back returns to the number. */
export function usePhoneSteps(isVerified = false) {
  const [phone, setPhone] = useState('');
  const [isCodeStep, setIsCodeStep] = useState(false);
  const showPhoneStep = () => setIsCodeStep(false);
  usePreventRemove(isCodeStep && !isVerified, showPhoneStep);

  function showCodeStep(recipientPhone: string) {
    setPhone(recipientPhone);
    setIsCodeStep(true);
  }

  return { phone, isCodeStep, showPhoneStep, showCodeStep };
}
