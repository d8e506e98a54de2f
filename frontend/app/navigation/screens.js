import Account from '@/app/common/Account';
import Installer from '@/app/common/Installer';
import InstallerActivity from '@/app/common/InstallerActivity';
import InstallerMeters from '@/app/common/InstallerMeters';
import Notifications from '@/app/common/Notifications';
import InstallForm from '@/app/installer/InstallForm';
import JobDetail from '@/app/installer/JobDetail';
import JobMap from '@/app/installer/JobMap';
import Jobs from '@/app/installer/Jobs';
import Outbox from '@/app/installer/Outbox';
import AssignDetail from '@/app/provider/AssignDetail';
import CompanyMap from '@/app/provider/CompanyMap';
import Installers from '@/app/provider/Installers';
import Stock from '@/app/provider/Stock';
import WaitingJob from '@/app/provider/WaitingJob';
import Companies from '@/app/staff/Companies';
import Company from '@/app/staff/Company';
import Dashboard from '@/app/staff/Dashboard';
import MeterReview from '@/app/staff/MeterReview';
import Meters from '@/app/staff/Meters';
import RegisterBatch from '@/app/staff/RegisterBatch';
import Users from '@/app/staff/Users';

// A screen's code is run only when the screen is first opened.
const tab = (getComponent, path, icon) => ({ getComponent, path, icon });
const detail = (getComponent, path) => ({ getComponent, path });

const EVERYONE = {
  Notifications: tab(() => Notifications, 'notifications', 'notifications'),
  Profile: tab(() => Account, 'profile', 'person-circle'),
};

const OVERSEERS = {
  Installer: detail(() => Installer, 'installers/:uid'),
  InstallerMeters: detail(() => InstallerMeters, 'installers/:uid/meters'),
  InstallerActivity: detail(() => InstallerActivity, 'installers/:uid/activity'),
};

/** Each role's tabs, and the screens that open over them. A meter has one address, whoever opens it. */
export const SCREENS = {
  installer: {
    tabs: { Jobs: tab(() => Jobs, 'jobs', 'clipboard'), Map: tab(() => JobMap, 'map', 'map'), ...EVERYONE },
    details: {
      Meter: detail(() => JobDetail, 'meters/:serial'),
      Install: detail(() => InstallForm, 'meters/:serial/install'),
      Outbox: detail(() => Outbox, 'outbox'),
    },
  },
  map_user: {
    tabs: {
      Stock: tab(() => Stock, 'stock', 'cube'),
      Installers: tab(() => Installers, 'installers', 'people'),
      Map: tab(() => CompanyMap, 'map', 'map'),
      ...EVERYONE,
    },
    details: {
      Meter: detail(() => AssignDetail, 'meters/:serial'),
      Job: detail(() => WaitingJob, 'jobs/:id'),
      ...OVERSEERS,
    },
  },
  staff: {
    tabs: {
      Dashboard: tab(() => Dashboard, 'dashboard', 'grid'),
      Meters: tab(() => Meters, 'meters', 'speedometer'),
      Companies: tab(() => Companies, 'companies', 'business'),
      ...EVERYONE,
    },
    details: {
      Meter: detail(() => MeterReview, 'meters/:serial'),
      RegisterBatch: detail(() => RegisterBatch, 'batches/new'),
      Company: detail(() => Company, 'companies/:id'),
      Users: detail(() => Users, 'users'),
      ...OVERSEERS,
    },
  },
};
