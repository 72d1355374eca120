<resources>
  <string name="app_name">Unspool</string>
</resources>
