import { useEffect, useRef, useState } from 'react';

import { DevPanel } from './DevPanel';
import './panel.css';

const POLL_INTERVAL_MS = 250;

/** Shows the app in a phone-sized frame, which gives it a window of its own, beside the panel. */
export function DevPage() {
  const frameRef = useRef(null);
  const [connection, setConnection] = useState(null);
  const [launchCount, setLaunchCount] = useState(0);

  useEffect(() => {
    const intervalId = setInterval(() => {
      const controls = frameRef.current.contentWindow.setlightDev;
      if (controls) setConnection({ controls, status: controls.getStatus() });
    }, POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);

  function relaunchApp() {
    setConnection(null);
    setLaunchCount(launchCount + 1);
  }

  return (
    <div className="dev-page">
      <iframe key={launchCount} ref={frameRef} title="Setlight" src={window.location.href} />
      <aside>{connection && <DevPanel {...connection} onRelaunch={relaunchApp} />}</aside>
    </div>
  );
}
