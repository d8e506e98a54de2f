// A screen's code is run only when the screen is first opened. A default import would run it at the start.
const tab = (getComponent, path, icon) => ({ getComponent, path, icon });
const detail = (getComponent, path) => ({ getComponent, path });

const EVERYONE = {
  Notifications: tab(() => require('@/app/common/Notifications').default, 'notifications', 'notifications'),
  Profile: tab(() => require('@/app/common/Account').default, 'profile', 'person-circle'),
};

const NotifiedMeters = detail(() => require('@/app/common/NotifiedMeters').default, 'notifications/:id');

const OVERSEERS = {
  NotifiedMeters,
  Rework: detail(() => require('@/app/common/Rework').default, 'rework'),
  Installer: detail(() => require('@/app/common/Installer').default, 'installers/:uid'),
  InstallerMeters: detail(() => require('@/app/common/InstallerMeters').default, 'installers/:uid/meters'),
  InstallerActivity: detail(() => require('@/app/common/InstallerActivity').default, 'installers/:uid/activity'),
};

/** Each role's tabs, and the screens that open over them. A meter has one address, whoever opens it. */
export const SCREENS = {
  installer: {
    tabs: {
      Jobs: tab(() => require('@/app/installer/Jobs').default, 'jobs', 'clipboard'),
      Map: tab(() => require('@/app/installer/JobMap').default, 'map', 'map'),
      ...EVERYONE,
    },
    details: {
      Meter: detail(() => require('@/app/installer/JobDetail').default, 'meters/:serial'),
      Install: detail(() => require('@/app/installer/InstallForm').default, 'meters/:serial/install'),
      Outbox: detail(() => require('@/app/installer/Outbox').default, 'outbox'),
      NotifiedMeters,
    },
  },
  map_user: {
    tabs: {
      Stock: tab(() => require('@/app/provider/Stock').default, 'stock', 'cube'),
      Installers: tab(() => require('@/app/provider/Installers').default, 'installers', 'people'),
      Map: tab(() => require('@/app/provider/CompanyMap').default, 'map', 'map'),
      ...EVERYONE,
    },
    details: {
      Meter: detail(() => require('@/app/provider/AssignDetail').default, 'meters/:serial'),
      Job: detail(() => require('@/app/provider/WaitingJob').default, 'jobs/:id'),
      ...OVERSEERS,
    },
  },
  staff: {
    tabs: {
      Dashboard: tab(() => require('@/app/staff/Dashboard').default, 'dashboard', 'grid'),
      Meters: tab(() => require('@/app/staff/Meters').default, 'meters', 'speedometer'),
      Companies: tab(() => require('@/app/staff/Companies').default, 'companies', 'business'),
      ...EVERYONE,
    },
    details: {
      Meter: detail(() => require('@/app/staff/MeterReview').default, 'meters/:serial'),
      RegisterBatch: detail(() => require('@/app/staff/RegisterBatch').default, 'batches/new'),
      Company: detail(() => require('@/app/staff/Company').default, 'companies/:id'),
      Users: detail(() => require('@/app/staff/Users').default, 'users'),
      ...OVERSEERS,
    },
  },
};
