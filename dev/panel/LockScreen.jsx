import { useStore } from 'zustand';
import { NotificationTray } from './NotificationTray';

export const LockScreen = ({ services }) => {
  const isLocked = useStore(services.appState.state, state => state.isLocked);
  return (
    isLocked && (
      <div className="system-overlay">
        <NotificationTray services={services} />
        <button onClick={() => services.appState.setLocked(false)}>
          Unlock
        </button>
      </div>
    )
  );
};
