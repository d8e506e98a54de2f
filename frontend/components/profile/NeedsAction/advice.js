import { countOf, OPEN_STATUSES, plural } from '@rules';

/** For each kind of reason: its icon, what it means, and the names of its remedies, best first. */
export function adviceOn(kind, { counts, workload, presence, workingHours }, clock) {
  const later = countOf(counts, OPEN_STATUSES);
  const advice = {
    disabled: () => ['ban-outline', 'Nobody can work on these until they are reassigned.', 'reassignHeld'],
    handover: () => ['calendar-clear-outline', 'These are due before they are back.', 'handOver'],
    silent: () => [
      'cloud-offline-outline',
      'They have jobs to do, and may be working without signal.',
      'contact',
      'handOver',
    ],
    idle: () => [
      'pause-circle-outline',
      `Their last visit ended at ${clock.timeOf(workload.lastVisitAt)}.`,
      'contact',
      'handOver',
    ],
    late: () => ['alarm-outline', `The working day began at ${workingHours.from}.`, 'contact', 'markOff'],
    no_work: () => [
      'file-tray-outline',
      later ? `They hold ${plural(later, 'job')} for later days.` : 'They hold no open jobs.',
      'giveWork',
      'markOff',
    ],
    behind: () => [
      'trending-down',
      `${workload.leftToday.toLocaleString('en')} left, and work ends at ${workingHours.to}. They usually make ${plural(Math.round(workload.usualVisits), 'visit')} a day.`,
      'handOver',
    ],
    overdue: () => ['time-outline', 'Planned for an earlier day and not done.', 'reassignListed'],
    undelivered: () => [
      'phone-portrait-outline',
      presence.online ? 'The phone is fetching them.' : 'The installer cannot see these until the phone has signal.',
      'reassignListed',
    ],
    invite: () => ['mail-unread-outline', 'They did not sign in within 7 days.', 'resend'],
    mail: () => ['mail-unread-outline', 'Check the address, or tell them to sign in.', 'resend'],
  };
  const [icon, text, ...remedies] = advice[kind]();
  return { icon, text, remedies };
}
