a { position: fixed; inset: 0; outline-offset: -6px; -webkit-tap-highlight-color: #ffffff26 }
