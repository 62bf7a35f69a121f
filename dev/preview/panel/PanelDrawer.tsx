import {useState, type ReactElement, type ReactNode} from 'react';

interface PanelDrawerProps {
  children: ReactNode;
}

export function PanelDrawer({children}: PanelDrawerProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <button
        className={isOpen ? 'panel-backdrop' : 'panel-handle'}
        aria-label={isOpen ? 'Close dev panel' : 'Open dev panel'}
        onClick={() => setIsOpen(!isOpen)}
      />
      {isOpen && <div className="panel-drawer">{children}</div>}
    </>
  );
}
