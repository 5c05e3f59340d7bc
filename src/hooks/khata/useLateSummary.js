import { useEffect } from 'react';

import { useParts } from '#context/PartsContext';
import { useShop } from '#context/ShopContext';
import { useWording } from '#context/WordingContext';
import onForeground from '#hooks/onForeground';
import { planLateSummary } from '#services/lateSummary';

/** Keeps the morning summary of late customers in step with the khata and its setting. */
export default function useLateSummary() {
  const { db, device } = useParts();
  const { wantsLateSummary } = useShop().preferences;
  const wording = useWording();

  useEffect(() => {
    const plan = () => planLateSummary(db, device.notifier, wording).catch(device.crashes.report);
    plan();
    if (!wantsLateSummary) return undefined;

    const stops = [db.onWrite(plan), onForeground(plan)];
    return () => stops.forEach((stop) => stop());
  }, [db, device, wantsLateSummary, wording]);
}
