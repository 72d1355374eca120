<!-- Written by `npm run generate:icons`. -->
<resources>
  <color name="accent">#ff5a1f</color>
  <color name="accent_text">#b63a0a</color>
  <color name="background">#f7f7f4</color>
  <color name="icon_background">#120a06</color>
</resources>
